"""Chooses between the real adapter and the stand-in of each service."""

from dev.api.in_process import InProcessCache, InProcessTaskQueue
from dev.api.mailbox import ConsoleMailer
from dev.api.weather import StandInWeatherSource
from vieiro.cache import Cache, RedisCache
from vieiro.clock import Clock, SystemClock
from vieiro.database import Database, create_database_engine
from vieiro.mail.mailer import SmtpMailer
from vieiro.media.store import FileMediaStore
from vieiro.services import Services
from vieiro.settings import Settings
from vieiro.tasks.queue import CeleryTaskQueue, TaskPayload, create_celery_app
from vieiro.tasks.registry import TASK_HANDLERS
from vieiro.weather.meteogalicia.source import MeteoGaliciaSource
from vieiro.weather.source import WeatherSource


def create_weather_source(settings: Settings, cache: Cache, clock: Clock) -> WeatherSource:
    """The provider is called only when METEOGALICIA_URL is set; its default does not count."""
    if "meteogalicia_url" not in settings.model_fields_set or not settings.meteogalicia_url:
        return StandInWeatherSource(clock)
    return MeteoGaliciaSource(settings.meteogalicia_url, settings.meteosix_api_key, cache, clock)


def create_dev_services(settings: Settings, database: Database | None = None) -> Services:
    def run_task(task_name: str, payload: TaskPayload) -> None:
        TASK_HANDLERS[task_name](services, payload)

    redis_url = settings.redis_url
    cache = RedisCache(redis_url) if redis_url else InProcessCache()
    clock = SystemClock()
    services = Services(
        database=database or Database(create_database_engine(settings.database_url)),
        clock=clock,
        cache=cache,
        weather_source=create_weather_source(settings, cache, clock),
        task_queue=(
            CeleryTaskQueue(create_celery_app(redis_url))
            if redis_url
            else InProcessTaskQueue(run_task)
        ),
        media_store=FileMediaStore(settings.media_directory),
        mailer=SmtpMailer(settings) if settings.smtp_host else ConsoleMailer(cache),
    )
    return services
