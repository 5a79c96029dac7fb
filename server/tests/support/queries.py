"""Direct database reads, independent of the code under test."""

from sqlalchemy import text
from sqlmodel import SQLModel

UNBALANCED_USERS = """
SELECT id FROM app_user
WHERE (SELECT sum(delta) FROM ledger_entry WHERE user_id = app_user.id)
    IS DISTINCT FROM free_credits + pro_credits + (
        SELECT coalesce(sum(cost), 0) FROM question
        WHERE user_id = app_user.id AND status = 'pending')
"""

MISCHARGED_QUESTIONS = """
SELECT question.id FROM question LEFT JOIN ledger_entry ON question_id = question.id
WHERE delta IS DISTINCT FROM CASE WHEN status = 'answered' THEN -cost END
"""


async def select_values(database, statement):
    async with database.read() as db:
        return list((await db.exec(text(statement))).scalars())


async def assert_ledger_invariant(database):
    assert await select_values(database, UNBALANCED_USERS) == []
    assert await select_values(database, MISCHARGED_QUESTIONS) == []


async def count_rows(database):
    """Return the row count of each table that has rows."""
    counts = {
        name: (await select_values(database, f"SELECT count(*) FROM {name}"))[0]
        for name in SQLModel.metadata.tables
    }
    return {name: count for name, count in counts.items() if count}


async def dump_rows(database):
    """Return every row of every table as text."""
    statements = (f"SELECT {name}::text FROM {name}" for name in SQLModel.metadata.tables)
    return "\n".join(await select_values(database, " UNION ALL ".join(statements)))


async def delete_rows(database):
    async with database.begin() as db:
        for table in reversed(SQLModel.metadata.sorted_tables):
            await db.exec(table.delete())
