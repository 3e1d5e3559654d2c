from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO

jwt = JWTManager()
limiter = Limiter(get_remote_address)
mail = Mail()
migrate = Migrate()
socketio = SocketIO()
