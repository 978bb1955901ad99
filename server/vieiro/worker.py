"""Production worker entry point: celery --app vieiro.worker worker"""

from vieiro.services import create_services
from vieiro.settings import Settings
from vieiro.tasks.worker import create_worker

settings = Settings()
app = create_worker(settings.require_redis_url(), create_services(settings))
