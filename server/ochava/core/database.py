"""Read and write transactions. Nothing else in the server begins or commits one."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from typing import TypeVar

from sqlalchemy import Engine
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool

from ochava.core.changes import ChangeBroker

# Requests wait here rather than inside worker threads, where they would exhaust the pool.
MAX_CONCURRENT_READS = 8
# Reports scan whole tables. With their own bound, they never make another read wait.
MAX_CONCURRENT_LONG_READS = 2

ResultT = TypeVar("ResultT")


def mark_changed(session: Session, agency_id: str, resource: str) -> None:
    """Publish `resource` to the open apps of `agency_id` once `session` commits."""
    session.info["changes"].add((agency_id, resource))


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    session.info["commit_callbacks"].append(callback)


def commit_session(session: Session) -> None:
    session.commit()
    for callback in session.info["commit_callbacks"]:
        callback()


class Database:
    def __init__(self, engine: Engine) -> None:
        self.engine = engine
        self.changes = ChangeBroker()
        self._read_semaphore = asyncio.Semaphore(MAX_CONCURRENT_READS)
        self._long_read_semaphore = asyncio.Semaphore(MAX_CONCURRENT_LONG_READS)
        self._write_lock = asyncio.Lock()

    @asynccontextmanager
    async def begin_read(self, *, is_long: bool = False) -> AsyncIterator[Session]:
        """Yield a session whose queries all see one snapshot. Query it from a worker thread."""
        async with self._long_read_semaphore if is_long else self._read_semaphore:
            with Session(self.engine, autoflush=False) as session:
                session.connection().exec_driver_sql("BEGIN")
                yield session

    @asynccontextmanager
    async def begin_write(self) -> AsyncIterator[Session]:
        """Yield the only writing session, then commit it and publish its changes."""
        async with self._write_lock:
            info = {"changes": set[tuple[str, str]](), "commit_callbacks": []}
            with Session(self.engine, expire_on_commit=False, info=info) as session:
                await run_in_threadpool(session.connection().exec_driver_sql, "BEGIN IMMEDIATE")
                yield session
                await run_in_threadpool(commit_session, session)
        for agency_id, resource in session.info["changes"]:
            self.changes.publish(agency_id, resource)

    async def run_read(self, operation: Callable[[Session], ResultT]) -> ResultT:
        async with self.begin_read() as session:
            return await run_in_threadpool(operation, session)

    async def run_write(self, operation: Callable[[Session], ResultT]) -> ResultT:
        async with self.begin_write() as session:
            return await run_in_threadpool(operation, session)
