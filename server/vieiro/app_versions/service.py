import datetime as dt

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from vieiro.app_versions.models import AppReleaseRow
from vieiro.app_versions.schemas import AppRelease, AppReleases, Platform


def list_app_releases(session: Session) -> AppReleases:
    rows = session.scalars(select(AppReleaseRow))
    return AppReleases.model_validate({row.platform: row for row in rows})


def set_app_release(
    session: Session, platform: Platform, release: AppRelease, now: dt.datetime
) -> None:
    session.merge(AppReleaseRow(platform=platform, updated_at=now, **release.model_dump()))
    session.flush()


def delete_app_release(session: Session, platform: Platform) -> None:
    session.execute(delete(AppReleaseRow).where(AppReleaseRow.platform == platform))
