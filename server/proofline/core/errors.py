from proofline.core.limits import MAX_RESUME_BYTES


class ApiError(Exception):
    """An error that the API returns as `{code, message}`. The app maps `code` to its own text."""

    status_code = 400

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__("unauthorized", "The bearer token is missing, expired or revoked.")
        self.headers["WWW-Authenticate"] = "Bearer"


class InsufficientCreditsError(ApiError):
    status_code = 402

    def __init__(self) -> None:
        super().__init__("insufficient_credits", "The credit balance is 0.")


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, resource_name: str) -> None:
        super().__init__("not_found", f"No {resource_name} has this id.")


class ConflictError(ApiError):
    status_code = 409


class FileTooLargeError(ApiError):
    status_code = 413

    def __init__(self) -> None:
        super().__init__(
            "file_too_large", f"The file or request body exceeds {MAX_RESUME_BYTES} bytes."
        )


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", f"Rate limit exceeded. Retry in {retry_after_seconds} s.")
        self.headers["Retry-After"] = str(retry_after_seconds)


class ServiceUnavailableError(ApiError):
    status_code = 503
