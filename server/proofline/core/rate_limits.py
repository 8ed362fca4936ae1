import hashlib
from dataclasses import dataclass

from redis import Redis

from proofline.core.errors import RateLimitedError
from proofline.core.settings import Settings


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window_seconds: int


class RateLimiter:
    """Fixed-window counters. A subject is a user id, an email address or a client address."""

    def __init__(self, redis: Redis, settings: Settings) -> None:
        self._redis = redis
        self._key_prefix = settings.redis_key_prefix
        self._multiplier = settings.rate_limit_multiplier

    def enforce_limit(self, limit: RateLimit, *, subject: str) -> None:
        """Count one use. Raise RateLimitedError if it exceeds `limit.max_count`."""
        key = self._build_key(subject, limit.name)
        pipeline = self._redis.pipeline()
        pipeline.incr(key)
        pipeline.expire(key, limit.window_seconds, nx=True)
        pipeline.ttl(key)
        use_count, _, remaining_seconds = pipeline.execute()
        if use_count > limit.max_count * self._multiplier:
            raise RateLimitedError(max(remaining_seconds, 1))

    def delete_counters(self, *, subject: str) -> None:
        for key in self._redis.scan_iter(match=self._build_key(subject, "*"), count=1000):
            self._redis.delete(key)

    def _build_key(self, subject: str, limit_name: str) -> str:
        subject_hash = hashlib.sha256(subject.encode()).hexdigest()
        return f"{self._key_prefix}rate:{subject_hash}:{limit_name}"
