from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from vieiro.schemas import ApiModel

Platform = Literal["android", "ios"]


class AppRelease(ApiModel):
    """The newest version that a platform's store offers."""

    version: Annotated[
        str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{1,4}(\.[0-9]{1,4}){1,2}$")
    ] = Field(description="Two or three numbers, such as 1.10.0.")
    store_url: Annotated[
        str, StringConstraints(strip_whitespace=True, max_length=500, pattern=r"^https://[!-~]+$")
    ]


class AppReleases(ApiModel):
    """A platform is absent until an editor has announced a release for it."""

    android: AppRelease | None = None
    ios: AppRelease | None = None
