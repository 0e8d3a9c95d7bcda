"""The two files of a photo: the full image and its thumbnail."""

from dataclasses import dataclass
from pathlib import Path

from ochava.core.images import decode_image, write_jpeg

FULL_IMAGE_MAX_SIDE = 2_048
THUMBNAIL_MAX_SIDE = 720


@dataclass(frozen=True)
class PhotoFiles:
    photo_directory: Path
    agency_id: str
    file_key: str

    @property
    def full_path(self) -> Path:
        return self.photo_directory / self.agency_id / f"{self.file_key}.jpg"

    @property
    def thumbnail_path(self) -> Path:
        return self.full_path.with_suffix(".thumbnail.jpg")

    def write(self, content: bytes) -> None:
        image = decode_image(content, max_side=FULL_IMAGE_MAX_SIDE)
        write_jpeg(image, self.full_path)
        image.thumbnail((THUMBNAIL_MAX_SIDE, THUMBNAIL_MAX_SIDE))
        write_jpeg(image, self.thumbnail_path)

    def delete(self) -> None:
        self.full_path.unlink(missing_ok=True)
        self.thumbnail_path.unlink(missing_ok=True)
