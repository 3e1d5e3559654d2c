"""Security and cache headers."""

from flask import Response, request

from daymark.api import API_PREFIX

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'self'",
        # React Native for Web creates its style sheets at run time.
        "style-src 'self' 'unsafe-inline'",
        "img-src 'self' blob: data:",
        "connect-src 'self' https://api.mapbox.com",
        "object-src 'none'",
        "base-uri 'none'",
        "form-action 'self'",
        "frame-ancestors 'none'",
    ]
)

SECURITY_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Cross-Origin-Opener-Policy": "same-origin",
    "Permissions-Policy": "camera=(self), geolocation=(self), microphone=()",
    # Mapbox checks a token's URL restriction against the origin. Paths can contain codes.
    "Referrer-Policy": "strict-origin",
    "X-Content-Type-Options": "nosniff",
}


def add_response_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    if request.is_secure:
        response.headers["Strict-Transport-Security"] = "max-age=31536000"
    if request.path.startswith(f"{API_PREFIX}/"):
        response.headers["Cache-Control"] = "no-store"
    return response
