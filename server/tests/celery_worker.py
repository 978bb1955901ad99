from celery.contrib.testing.worker import start_worker


def start_test_worker(celery_app, timeout_s):
    """The worker sets the root logger's level permanently, so `loglevel` keeps it at the default."""
    return start_worker(
        celery_app, loglevel="WARNING", perform_ping_check=False, shutdown_timeout=timeout_s
    )
