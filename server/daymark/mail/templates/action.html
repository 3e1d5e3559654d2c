<!doctype html>
{# Mail clients ignore style sheets and flexbox, so this uses inline styles and tables. #}
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; background: #f4f5f7">
    <table
      role="presentation"
      align="center"
      cellpadding="0"
      cellspacing="0"
      style="
        width: 100%;
        max-width: 552px;
        table-layout: fixed;
        padding: 32px 16px;
        color: #475467;
        font-family:
          Inter,
          -apple-system,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        font-size: 15px;
        line-height: 23px;
        overflow-wrap: break-word;
      "
    >
      <tr>
        <td style="padding: 0 4px 20px; color: #101828; font-size: 20px; font-weight: 700">
          <img
            src="{{ logo_url }}"
            alt=""
            width="36"
            height="36"
            style="margin-right: 6px; border-radius: 9px; vertical-align: middle"
          />
          <span style="vertical-align: middle">Daymark</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; border: 1px solid #e4e7ec; border-radius: 12px; background: #fff">
          <h1 style="margin: 0 0 12px; color: #101828; font-size: 22px; line-height: 29px">
            {{ subject }}
          </h1>
          <p style="margin: 0 0 24px">{{ introduction }}</p>
          <table role="presentation" cellpadding="0" cellspacing="0">
            <tr>
              <td style="border-radius: 10px; background: #4f46e5">
                <a
                  href="{{ web_url }}"
                  style="
                    display: inline-block;
                    padding: 14px 28px;
                    color: #fff;
                    font-weight: 600;
                    text-decoration: none;
                  "
                  >{{ action_label }}</a
                >
              </td>
            </tr>
          </table>
          <p style="margin: 16px 0 24px; font-size: 13px; line-height: 20px">{{ validity }}</p>
          <div
            style="
              padding-top: 20px;
              border-top: 1px solid #eaecf0;
              font-size: 13px;
              line-height: 20px;
            "
          >
            <p style="margin: 0 0 12px">
              Already have Daymark on your phone?
              <a href="{{ app_url }}" style="color: #4f46e5; font-weight: 600">Open in the app</a>
            </p>
            <p style="margin: 0">
              If the button doesn’t work, paste this into your browser:<br />
              <span style="word-break: break-all">{{ web_url }}</span>
            </p>
          </div>
        </td>
      </tr>
      <tr>
        <td style="padding: 20px 4px 0; font-size: 13px; line-height: 20px">{{ footnote }}</td>
      </tr>
    </table>
  </body>
</html>
