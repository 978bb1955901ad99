"""Demo content: one module per kind, listed in DEMO_SEEDERS."""

from collections.abc import Callable

from sqlalchemy.orm import Session

from dev.api.demo.accounts import seed_accounts
from dev.api.demo.listings import seed_event, seed_offers
from dev.api.demo.resources import seed_resources
from dev.api.demo.submissions import seed_submissions
from vieiro.services import Services

DemoSeeder = Callable[[Session, Services], None]

# Each runs on every start, after the catalog and the import and before publishing, so each is
# idempotent.
DEMO_SEEDERS: list[DemoSeeder] = [
    seed_resources,
    seed_offers,
    seed_event,
    seed_accounts,
    seed_submissions,
]
