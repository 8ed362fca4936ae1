from contextlib import contextmanager

from sqlalchemy import event


def get_engine(runtime):
    return runtime.sessions.kw["bind"]


@contextmanager
def intercept_statements(runtime, callback):
    """Call `callback(connection, statement)` before each SQL statement of `runtime`."""

    def handle_statement(connection, cursor, statement, *_):
        callback(connection, statement)

    event.listen(get_engine(runtime), "before_cursor_execute", handle_statement)
    try:
        yield
    finally:
        event.remove(get_engine(runtime), "before_cursor_execute", handle_statement)


@contextmanager
def inject_fault(runtime, statement_index, fault):
    """Call `fault(connection)` before one SQL statement. Yield the statements seen."""
    statements = []

    def handle_statement(connection, statement):
        statements.append(statement)
        if len(statements) == statement_index + 1:
            fault(connection)

    with intercept_statements(runtime, handle_statement):
        yield statements
