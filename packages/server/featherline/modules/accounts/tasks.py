from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.core.jobs import schedule_periodic_task
from featherline.core.mail import send_email
from featherline.modules.accounts.models import HandoffCode, SessionToken, SignInCode
from featherline.modules.accounts.sign_in import CODE_LIFETIME

RETRY_DELAY = timedelta(seconds=5)


@shared_task(
    name="accounts.send_sign_in_email",
    autoretry_for=(OSError,),
    default_retry_delay=RETRY_DELAY.seconds,
    max_retries=CODE_LIFETIME // RETRY_DELAY,
)
def send_sign_in_email(email: str, code: str) -> None:
    body = (
        f"Your Featherline sign-in code is {code}.\n\n"
        f"It works once and expires in {CODE_LIFETIME // timedelta(minutes=1)} minutes. "
        "If you did not ask for it, you can ignore this email."
    )
    send_email(email, "Your Featherline sign-in code", body)


@shared_task(name="accounts.delete_expired_credentials")
def delete_expired_credentials() -> None:
    for model in (SignInCode, HandoffCode, SessionToken):
        db.session.execute(delete(model).where(model.expires_at <= get_current_time()))


schedule_periodic_task("accounts.delete_expired_credentials", timedelta(hours=1))
