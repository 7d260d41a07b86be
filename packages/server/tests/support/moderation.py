from featherline.modules.moderation.flags import SUBJECT_MODELS, create_flag
from featherline.modules.moderation.schemas import CreateFlagRequest
from featherline.modules.session_reports.schemas import CreateSessionReportRequest
from featherline.modules.session_reports.service import create_report
from tests.support.factories import UserFactory
from tests.support.media import create_upload_url
from tests.support.play_sessions import get_host


def build_flag_body(subject, **fields):
    subject_type = next(name for name, model in SUBJECT_MODELS.items() if isinstance(subject, model))
    return {"subjectType": subject_type, "subjectId": str(subject.id), "reason": "spam"} | fields


def flag_subject(subject, reporter=None, **fields):
    create_flag(reporter or UserFactory(), CreateFlagRequest(**build_flag_body(subject, **fields)))


def create_photo_report(play_session, text="Good games"):
    host = get_host(play_session)
    request = CreateSessionReportRequest(text=text, photo_urls=[create_upload_url(host)])
    return create_report(play_session.id, host, request)
