from dataclasses import dataclass

from nitida.database import Database
from nitida.mail.mailer import Mailer
from nitida.photos.images import ImageProcessor
from nitida.photos.store import PhotoStore
from nitida.push.hub import EventHub
from nitida.settings import Settings


@dataclass(frozen=True)
class Resources:
    """What one server process shares between its requests and jobs."""

    settings: Settings
    database: Database
    mailer: Mailer
    image_processor: ImageProcessor
    photo_store: PhotoStore
    event_hub: EventHub


def create_resources(settings: Settings) -> Resources:
    image_processor = ImageProcessor()
    return Resources(
        settings=settings,
        database=Database(settings),
        mailer=Mailer(settings),
        image_processor=image_processor,
        photo_store=PhotoStore(settings.photo_directory, image_processor),
        event_hub=EventHub(),
    )
