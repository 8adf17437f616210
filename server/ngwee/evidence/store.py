"""Storage of evidence photos. Each change is committed with its audit event."""

from sqlalchemy import select
from werkzeug.datastructures import FileStorage

from ngwee.audit import record_audit_event
from ngwee.evidence.images import InvalidPhotoError, encode_photo
from ngwee.evidence.models import EvidencePhoto
from ngwee.extensions import db
from ngwee.formatting import format_file_name

MAX_PHOTOS_PER_TABLE = 100


def list_photos(table_id: str) -> list[EvidencePhoto]:
    statement = select(EvidencePhoto).filter_by(table_id=table_id).order_by(EvidencePhoto.id.desc())
    return list(db.session.scalars(statement))


def attach_photo(table_id: str, upload: FileStorage, caption: str, actor: str) -> None:
    if len(list_photos(table_id)) >= MAX_PHOTOS_PER_TABLE:
        raise InvalidPhotoError(
            f"A table holds at most {MAX_PHOTOS_PER_TABLE} photos. Delete an old one first."
        )
    encoded_photo = encode_photo(upload.stream)
    file_name = format_file_name(upload.filename)
    db.session.add(
        EvidencePhoto(
            table_id=table_id,
            file_name=file_name,
            caption=caption,
            image=encoded_photo.image,
            thumbnail=encoded_photo.thumbnail,
            uploaded_by=actor,
        )
    )
    record_audit_event(actor, "evidence.attached", f"Attached {file_name} to {table_id}")
    db.session.commit()


def delete_photo(photo: EvidencePhoto, actor: str) -> None:
    summary = f"Deleted {photo.file_name} from {photo.table_id}"
    record_audit_event(actor, "evidence.deleted", summary)
    db.session.delete(photo)
    db.session.commit()
