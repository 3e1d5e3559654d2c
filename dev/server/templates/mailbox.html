<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Development mail</title>
    <style>
      body {
        max-width: 44rem;
        margin: 2rem auto;
        padding: 0 1rem;
        background: #f4f5f7;
        color: #101828;
        font-family: system-ui, sans-serif;
      }
      article {
        margin: 1rem 0;
        padding: 0.25rem 1.25rem;
        border-radius: 12px;
        background: #ffffff;
      }
      pre {
        font: inherit;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <h1>Development mail</h1>
    {% for message in messages | reverse %}
    <article>
      <h2>{{ message.subject }}</h2>
      <p>To {{ message.to }}</p>
      <pre>{{ message.text | urlize }}</pre>
    </article>
    {% else %}
    <p>No messages yet. Invite someone or reset a password, then reload this page.</p>
    {% endfor %}
  </body>
</html>
