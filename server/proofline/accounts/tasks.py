from datetime import timedelta

from sqlalchemy import delete

from proofline.core.clock import get_current_time
from proofline.core.task_queue import Task
from proofline.models.accounts import AuthSession, SignInCode
from proofline.runtime import Runtime


def delete_expired_credentials(runtime: Runtime) -> None:
    current_time = get_current_time()
    session_cutoff = current_time - timedelta(days=runtime.settings.session_lifetime_days)
    with runtime.sessions.begin() as session:
        session.execute(delete(SignInCode).where(SignInCode.expires_at <= current_time))
        session.execute(delete(AuthSession).where(AuthSession.created_at <= session_cutoff))


DELETE_EXPIRED_CREDENTIALS = Task(delete_expired_credentials, "maintenance", 10 * 60)
