from typing import Any
from uuid import UUID

from daymark.api import ApiBlueprint
from daymark.locations import history
from daymark.locations.ingest import PingReceipt, store_pings
from daymark.locations.live import LiveSnapshot, read_live_snapshot
from daymark.locations.models import SharingPeriod
from daymark.locations.path import Path
from daymark.locations.schemas import (
    DayQuerySchema,
    LiveSnapshotSchema,
    PathSchema,
    PingBatchSchema,
    PingListSchema,
    PingQuerySchema,
    PingReceiptSchema,
    SharingPeriodSchema,
)
from daymark.locations.sharing import save_sharing_period
from daymark.pagination import Page
from daymark.permissions import (
    check_owner_or_admin,
    get_current_session,
    get_current_user,
    require_user,
)
from daymark.users.service import get_user

blueprint = ApiBlueprint("locations", __name__)


@blueprint.put("/sharing-periods/<uuid:period_id>")
@require_user
@blueprint.arguments(SharingPeriodSchema)
@blueprint.response(200, SharingPeriodSchema)
def put_sharing_period(body: dict[str, Any], period_id: UUID) -> SharingPeriod:
    """Start or end location sharing on this device. Pings outside every period are dropped."""
    session = get_current_session()
    return save_sharing_period(session.user_id, session.id, period_id, body)


@blueprint.post("/pings")
@require_user
@blueprint.arguments(PingBatchSchema)
@blueprint.response(200, PingReceiptSchema)
def upload_pings(body: dict[str, Any]) -> PingReceipt:
    """Store a batch of the caller's pings and update their live position."""
    session = get_current_session()
    return store_pings(
        session.user_id, session.id, body["pings"], is_office_work=body["is_office_work"]
    )


@blueprint.get("/live")
@require_user
@blueprint.response(200, LiveSnapshotSchema)
def get_live_locations() -> LiveSnapshot:
    """Read the latest position of everyone who is sharing."""
    return read_live_snapshot(is_admin=get_current_user().is_admin)


@blueprint.get("/users/<uuid:user_id>/path")
@require_user
@blueprint.arguments(DayQuerySchema, location="query")
@blueprint.response(200, PathSchema)
def get_path(query: dict[str, Any], user_id: UUID) -> Path:
    """Read the path, distance and stops of one day."""
    check_owner_or_admin(user_id)
    return history.get_daily_path(get_user(user_id).id, query["date"])


@blueprint.get("/users/<uuid:user_id>/pings")
@require_user
@blueprint.arguments(PingQuerySchema, location="query")
@blueprint.response(200, PingListSchema)
def list_pings(query: dict[str, Any], user_id: UUID) -> Page:
    """List every stored ping of one day."""
    check_owner_or_admin(user_id)
    user = get_user(user_id)
    return history.list_pings(user.id, query["date"], cursor=query["cursor"], limit=query["limit"])
