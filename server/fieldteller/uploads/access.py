"""Who may read a photo: its uploader, and whoever may see a record that holds it."""

from pathlib import Path

from sqlalchemy import exists, or_, select

from fieldteller.agents.schemas import Profile
from fieldteller.context import AppContext
from fieldteller.customers.models import Customer
from fieldteller.errors import NotFoundError
from fieldteller.submissions.models import Submission, SubmissionUpload
from fieldteller.submissions.queries import match_visible_submissions
from fieldteller.uploads.models import Upload
from fieldteller.uploads.storage import get_file_path


def get_visible_upload_path(context: AppContext, viewer: Profile, upload_id: str) -> Path:
    with context.database.read() as db:
        is_in_visible_submission = exists().where(
            SubmissionUpload.upload_id == Upload.id,
            Submission.id == SubmissionUpload.submission_id,
            match_visible_submissions(db, viewer),
        )
        is_branch_customer_photo = exists().where(
            Customer.id == Upload.customer_id, Customer.branch_id == viewer.branch_id
        )
        file_name = db.scalar(
            select(Upload.file_name).where(
                Upload.id == upload_id,
                or_(Upload.agent_id == viewer.id, is_in_visible_submission, is_branch_customer_photo),
            )
        )
    if file_name is None:
        raise NotFoundError("upload", upload_id)
    return get_file_path(context.settings, file_name)
