"""The routes, periodic jobs and commands of every feature."""

from datetime import timedelta

from daymark import health
from daymark.auth import jobs as auth_jobs
from daymark.auth import routes as auth_routes
from daymark.auth.links import jobs as link_jobs
from daymark.auth.links import routes as link_routes
from daymark.checklists import routes as checklist_routes
from daymark.dashboard import routes as dashboard_routes
from daymark.jobs import DAILY, PeriodicJob
from daymark.locations import jobs as location_jobs
from daymark.locations import routes as location_routes
from daymark.office_logs import routes as office_log_routes
from daymark.organization import routes as organization_routes
from daymark.personal_tasks import routes as task_routes
from daymark.photos import jobs as photo_jobs
from daymark.photos import routes as photo_routes
from daymark.reports import routes as report_routes
from daymark.routing import routes as routing_routes
from daymark.site_imports import routes as site_import_routes
from daymark.sites import routes as site_routes
from daymark.users import routes as user_routes
from daymark.users.management import jobs as user_jobs
from daymark.users.management import routes as user_management_routes
from daymark.visits import routes as visit_routes
from daymark.visits.series import jobs as series_jobs
from daymark.visits.series import routes as series_routes
from daymark.visits.steps import routes as step_routes

BLUEPRINTS = [
    auth_routes.blueprint,
    checklist_routes.blueprint,
    dashboard_routes.blueprint,
    health.blueprint,
    link_routes.blueprint,
    location_routes.blueprint,
    office_log_routes.blueprint,
    organization_routes.blueprint,
    photo_routes.blueprint,
    report_routes.blueprint,
    routing_routes.blueprint,
    series_routes.blueprint,
    site_import_routes.blueprint,
    site_routes.blueprint,
    step_routes.blueprint,
    task_routes.blueprint,
    user_management_routes.blueprint,
    user_routes.blueprint,
    visit_routes.blueprint,
]

PERIODIC_JOBS = [
    PeriodicJob(auth_jobs.delete_expired_sessions, DAILY),
    PeriodicJob(link_jobs.delete_expired_links, DAILY),
    PeriodicJob(link_jobs.send_pending_mail, timedelta(minutes=2)),
    PeriodicJob(location_jobs.measure_daily_distances, timedelta(minutes=2)),
    PeriodicJob(location_jobs.delete_expired_pings, DAILY),
    PeriodicJob(photo_jobs.delete_unreferenced_photos, DAILY),
    PeriodicJob(series_jobs.extend_visit_series, DAILY),
    PeriodicJob(user_jobs.erase_late_uploads, DAILY),
]
