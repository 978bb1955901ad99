from celery.contrib.testing.worker import start_worker


def start_test_worker(celery_app, timeout_s):
    """The worker never restores the root log level, so `loglevel` is the default one."""
    return start_worker(
        celery_app, loglevel="WARNING", perform_ping_check=False, shutdown_timeout=timeout_s
    )
