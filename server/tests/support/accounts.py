import re

NEW_PASSWORD = "a new long password"


def read_code(message):
    return re.search(r"\?code=([\w-]+)", message["text"])[1]


def invite_users(client, *emails, **fields):
    invitees = [{"email": email} for email in emails]
    return client.post("/auth/invite", json={"invitees": invitees, **fields})


def accept_invitation(client, code, **fields):
    body = {"code": code, "password": NEW_PASSWORD, **fields}
    return client.post("/auth/accept-invitation", json=body)


def request_reset(client, email):
    return client.post("/auth/forgot", json={"email": email})


def reset_password(client, code, password=NEW_PASSWORD):
    return client.post("/auth/reset", json={"code": code, "password": password})


def post_login(client, email, password):
    return client.post("/auth/login", json={"email": email, "password": password})


def refresh_session(client):
    return client.post("/auth/refresh", json={"refreshToken": client.refresh_token})


def change_account(client, user, action, **fields):
    """`action` is "deactivation", "reactivation" or "deletion"."""
    body = {"updatedAt": user.updated_at.isoformat(), **fields}
    return client.post(f"/users/{user.id}/{action}", json=body)


def edit_user(client, user, **changes):
    body = {"updatedAt": user.updated_at.isoformat(), **changes}
    return client.patch(f"/users/{user.id}", json=body)
