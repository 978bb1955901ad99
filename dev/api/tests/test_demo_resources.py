from sqlalchemy import func, select

from dev.api.databases import create_memory_database
from dev.api.demo.resources import seed_resources
from dev.api.services import create_dev_services
from vieiro.resources.models import PhotoRow
from vieiro.settings import Settings


def test_seeding_twice_gives_each_demo_resource_one_gallery(tmp_path):
    settings = Settings(
        _env_file=None, redis_url=None, secret_key="0123456789abcdef" * 2, media_directory=tmp_path
    )
    services = create_dev_services(settings, create_memory_database())
    with services.database.begin_transaction() as session:
        seed_resources(session, services)
        seed_resources(session, services)
        query = select(PhotoRow.resource_id, func.count()).group_by(PhotoRow.resource_id)
        photo_counts = dict(session.execute(query).all())
    assert photo_counts == {"demo-hostel": 3, "demo-restaurant": 2, "demo-rural-house": 2}
