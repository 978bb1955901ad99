"""The external services that an entry point hands to the API and the worker."""

from dataclasses import dataclass

from vieiro.cache import Cache, RedisCache
from vieiro.clock import Clock, SystemClock
from vieiro.database import Database, create_database_engine
from vieiro.mail.mailer import Mailer, SmtpMailer
from vieiro.media.store import FileMediaStore, MediaStore
from vieiro.settings import Settings
from vieiro.tasks.queue import CeleryTaskQueue, TaskQueue, create_celery_app
from vieiro.weather.meteogalicia.source import MeteoGaliciaSource
from vieiro.weather.source import WeatherSource


@dataclass(frozen=True, kw_only=True)
class Services:
    database: Database
    clock: Clock
    cache: Cache
    task_queue: TaskQueue
    media_store: MediaStore
    mailer: Mailer
    weather_source: WeatherSource


def create_services(settings: Settings) -> Services:
    """Builds the production adapters. No connection is opened until one is used."""
    redis_url = settings.require_redis_url()
    clock, cache = SystemClock(), RedisCache(redis_url)
    return Services(
        database=Database(create_database_engine(settings.database_url)),
        clock=clock,
        cache=cache,
        task_queue=CeleryTaskQueue(create_celery_app(redis_url)),
        media_store=FileMediaStore(settings.media_directory),
        mailer=SmtpMailer(settings),
        weather_source=MeteoGaliciaSource(
            settings.meteogalicia_url, settings.meteosix_api_key, cache, clock
        ),
    )
