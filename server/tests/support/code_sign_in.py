from tests.support.api_clients import ApiClient
from tests.support.responses import read_body


def verify_email(http, mailbox, email):
    """Request a code for `email` and return the response to its verification."""
    anonymous = ApiClient(http)
    read_body(anonymous.post("/auth/code/request", {"email": email}))
    return anonymous.post("/auth/code/verify", {"email": email, "code": mailbox.read_latest_code()})
