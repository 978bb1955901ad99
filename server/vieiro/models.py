"""Model registry: importing this module puts every table on Base.metadata."""

import vieiro.accounts.models
import vieiro.app_versions.models
import vieiro.books.models
import vieiro.content.models
import vieiro.diary.models
import vieiro.editor.imports.models
import vieiro.events.models
import vieiro.feedback.models
import vieiro.importers.tracks.models
import vieiro.offers.models
import vieiro.personal_routes.models
import vieiro.resources.models  # noqa: F401
from vieiro.database import Base

__all__ = ["Base"]
