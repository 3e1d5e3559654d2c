"""The app on the development database, for `npm run flask`."""

from daymark.app import create_app
from daymark.config import read_core_config
from dev.server.settings import IN_PROCESS_SERVICES, read_environ

app = create_app(read_core_config(read_environ()) | IN_PROCESS_SERVICES)
