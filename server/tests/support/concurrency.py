from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(function, count):
    """Start `count` calls of `function(index)` together and return their results."""
    barrier = Barrier(count)

    def run_after_barrier(index):
        barrier.wait()
        return function(index)

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(run_after_barrier, range(count)))
