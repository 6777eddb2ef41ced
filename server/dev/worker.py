"""The Celery application with development settings."""

from dev.settings import create_dev_settings
from ripely.core.logs import configure_logging
from ripely.core.resources import create_resources
from ripely.worker import create_worker

configure_logging(is_development=True)
celery = create_worker(create_resources(create_dev_settings()))
