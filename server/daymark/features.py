"""The routes, periodic jobs and commands of every feature."""

from daymark import health
from daymark.auth import jobs as auth_jobs
from daymark.auth import routes as auth_routes
from daymark.checklists import routes as checklist_routes
from daymark.jobs import DAILY, PeriodicJob
from daymark.organization import routes as organization_routes
from daymark.sites import routes as site_routes
from daymark.users import routes as user_routes

BLUEPRINTS = [
    auth_routes.blueprint,
    checklist_routes.blueprint,
    health.blueprint,
    organization_routes.blueprint,
    site_routes.blueprint,
    user_routes.blueprint,
]

PERIODIC_JOBS = [
    PeriodicJob(auth_jobs.delete_expired_sessions, DAILY),
]
