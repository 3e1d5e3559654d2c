import secrets

from factory import Sequence
from werkzeug.security import generate_password_hash

from daymark.users.models import User
from tests.factories.base import BaseFactory

PASSWORD = secrets.token_hex(8)


class UserFactory(BaseFactory):
    class Meta:
        model = User

    name = Sequence(lambda index: f"User {index:04}")
    email = Sequence(lambda index: f"user{index}@example.com")
    # One iteration keeps the sign-in of each test fast.
    password_hash = generate_password_hash(PASSWORD, "pbkdf2:sha256:1")
