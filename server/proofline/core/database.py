from sqlalchemy import create_engine
from sqlalchemy.orm import Session, sessionmaker

from proofline.core.settings import Settings


def create_session_factory(settings: Settings) -> sessionmaker[Session]:
    engine = create_engine(
        settings.database_url,
        # Under REPEATABLE READ, a sum taken after a row lock still reads the earlier snapshot.
        isolation_level="READ COMMITTED",
        connect_args={"charset": "utf8mb4"},
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Bound parameters hold resume text, which must not reach exception messages.
        hide_parameters=True,
    )
    return sessionmaker(engine, expire_on_commit=False)
