from uuid import UUID

from bluebell.schemas import Instant, Schema


class Entitlement(Schema):
    premium_active: bool
    # The end of the latest subscription period. It is null for an admin, whose access does not expire.
    expires_at: Instant | None
    owned_package_ids: list[UUID]
