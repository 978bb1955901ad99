"""Reads and writes a user's personal routes. Every write is idempotent."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from vieiro.accounts.users import lock_user
from vieiro.changes import announce_change
from vieiro.errors import InvalidInputError, NotFoundError
from vieiro.personal_routes.models import PersonalRouteRow
from vieiro.personal_routes.schemas import PersonalRouteContent, PersonalRouteInput
from vieiro.services import Services
from vieiro.write_conditions import (
    WriteCondition,
    check_base_revision,
    record_writer,
    should_apply_write,
)

MAX_ROUTE_COUNT = 100
MAX_TOMBSTONE_COUNT = 2000
CONTENT_FIELDS = set(PersonalRouteContent.model_fields)


@dataclass(frozen=True)
class PersonalRouteService:
    session: Session
    services: Services
    user_id: str

    def list_routes(self, since: int | None) -> Sequence[PersonalRouteRow]:
        is_listed = (
            ~PersonalRouteRow.is_deleted if since is None else PersonalRouteRow.revision > since
        )
        return self.session.scalars(
            select(PersonalRouteRow)
            .where(PersonalRouteRow.user_id == self.user_id, is_listed)
            .order_by(PersonalRouteRow.revision.desc())
        ).all()

    def get_route(self, route_id: str) -> PersonalRouteRow:
        route = self.session.get(PersonalRouteRow, (self.user_id, route_id))
        if route is None or route.is_deleted:
            raise NotFoundError(f"Personal route {route_id} does not exist")
        return route

    def save_route(self, route_id: str, fields: PersonalRouteInput) -> PersonalRouteRow:
        content = fields.model_dump(mode="json", include=CONTENT_FIELDS)
        route = self._lock_route(route_id)
        if route is None:
            self._check_route_limit()
            route = PersonalRouteRow(user_id=self.user_id, id=route_id)
        elif not should_apply_write(route, fields, route.content == content):
            return route
        self._apply_revision(route, content, fields)
        return route

    def delete_route(self, route_id: str, condition: WriteCondition) -> None:
        """Also records an unknown id, because its creation may still be in transit."""
        route = self._lock_route(route_id)
        if route is None:
            route = PersonalRouteRow(user_id=self.user_id, id=route_id)
        elif route.is_deleted:
            return
        else:
            check_base_revision(route, condition)
        self._apply_revision(route, {}, condition)
        self._delete_oldest_tombstones()

    def _lock_route(self, route_id: str) -> PersonalRouteRow | None:
        lock_user(self.session, self.user_id)
        return self.session.get(PersonalRouteRow, (self.user_id, route_id))

    def _check_route_limit(self) -> None:
        count_query = select(func.count()).where(
            PersonalRouteRow.user_id == self.user_id, ~PersonalRouteRow.is_deleted
        )
        if self.session.execute(count_query).scalar_one() >= MAX_ROUTE_COUNT:
            raise InvalidInputError(
                f"An account holds at most {MAX_ROUTE_COUNT} personal routes",
                code="too_many_routes",
            )

    def _apply_revision(
        self, route: PersonalRouteRow, content: dict[str, Any], condition: WriteCondition
    ) -> None:
        latest_revision = self.session.scalar(
            select(func.max(PersonalRouteRow.revision)).where(
                PersonalRouteRow.user_id == self.user_id
            )
        )
        route.revision = (latest_revision or 0) + 1
        route.content = content
        route.is_deleted = not content
        route.updated_at = self.services.clock.now()
        record_writer(route, condition)
        self.session.add(route)
        announce_change(self.session, self.services.cache, "personal_routes", self.user_id)

    def _delete_oldest_tombstones(self) -> None:
        is_owned = PersonalRouteRow.user_id == self.user_id
        surplus_ids = (
            select(PersonalRouteRow.id)
            .where(is_owned, PersonalRouteRow.is_deleted)
            .order_by(PersonalRouteRow.revision.desc())
            .offset(MAX_TOMBSTONE_COUNT)
        )
        self.session.execute(
            delete(PersonalRouteRow).where(is_owned, PersonalRouteRow.id.in_(surplus_ids))
        )
