"""One API client per role.

A method that changes state returns the response, so that a test can assert a refusal. A method
named get_*, list_* or create_* asserts success and returns the body.
"""

from tests.support.bodies import build_farm, build_order
from tests.support.responses import read_body


class ApiClient:
    """Without `signed_in_session`, requests carry no token."""

    def __init__(self, http, signed_in_session=None):
        self.http = http
        self.user = signed_in_session["user"] if signed_in_session else None
        self.token = signed_in_session["token"] if signed_in_session else None

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}"} if self.token else {}
        if "files" not in options:
            headers["Content-Type"] = "application/json"
        return self.http.request(method, path, headers=headers, **options)

    def get(self, path, **parameters):
        return self.request("GET", path, params=parameters)

    def post(self, path, body=None):
        return self.request("POST", path, json=body)

    def put(self, path, body):
        return self.request("PUT", path, json=body)

    def delete(self, path):
        return self.request("DELETE", path)

    def get_json(self, path, **parameters):
        return read_body(self.get(path, **parameters))

    def list_items(self, path, **parameters):
        """Return the items of all pages."""
        page = self.get_json(path, **parameters)
        if page["nextCursor"] is None:
            return page["items"]
        return page["items"] + self.list_items(path, **parameters | {"cursor": page["nextCursor"]})


class CustomerApi(ApiClient):
    """A client or a veterinarian. Orders go to `farm` unless they override farmId."""

    farm = None

    def create_business(self, name):
        read_body(self.post("/businesses", {"name": name, "farm": build_farm()}))
        [self.farm] = self.list_items("/farms")

    def create_farm(self, **overrides):
        return read_body(self.post("/farms", build_farm(**overrides)))

    def submit_order(self, **overrides):
        return self.post("/orders", build_order(self.farm, **overrides))

    def create_order(self, **overrides):
        return self.get_order(read_body(self.submit_order(**overrides)))

    def get_order(self, order):
        return self.get_json(f"/orders/{order['id']}")

    def cancel_order(self, order):
        return self.post(f"/orders/{order['id']}/cancel")

    def approve_order(self, order, **body):
        return self.post(f"/orders/{order['id']}/approve", body)

    def reject_order(self, order, reason="Not needed"):
        return self.post(f"/orders/{order['id']}/reject", {"reason": reason})

    def invite_vet(self, email, *, auto_share=False):
        return self.post("/vet-links", {"email": email, "autoShare": auto_share})

    def accept_invitation(self, link):
        return self.post(f"/vet-links/{link['id']}/accept")

    def decline_invitation(self, link):
        return self.post(f"/vet-links/{link['id']}/decline")

    def set_auto_share(self, link, *, auto_share):
        return self.put(f"/vet-links/{link['id']}", {"autoShare": auto_share})

    def revoke_link(self, link):
        return self.delete(f"/vet-links/{link['id']}")

    def set_share(self, report_id, vet, *, is_shared):
        body = {"vetUserId": vet.user["id"], "isShared": is_shared}
        return self.put(f"/reports/{report_id}/shares", body)

    def has_result_access(self, order):
        return self.get_order(order)["hasResultAccess"]

    def get_report(self, order):
        return self.get_json(f"/reports/{self.get_order(order)['reportId']}")


class LabApi(ApiClient):
    def get_order(self, order):
        return self.get_json(f"/lab/orders/{order['id']}")

    def get_sample_sheet(self, sample):
        return self.get_json(f"/lab/samples/{sample['id']}")

    def receive_samples(self, order, *samples):
        """Without `samples`, receive all of the order's samples."""
        sample_ids = [sample["id"] for sample in samples or order["samples"]]
        return self.post(f"/lab/orders/{order['id']}/receive", {"sampleIds": sample_ids})

    def save_results(self, order, *entries):
        return self.put(f"/lab/orders/{order['id']}/results", {"entries": entries})

    def finalise_sample(self, sample):
        return self.post(f"/lab/samples/{sample['id']}/finalise")

    def close_as_not_tested(self, sample, reason="Tube was broken"):
        return self.post(f"/lab/samples/{sample['id']}/not-tested", {"reason": reason})

    def reopen_sample(self, sample, reason="Control failed"):
        return self.post(f"/lab/samples/{sample['id']}/reopen", {"reason": reason})

    def save_comments(self, order, comments):
        return self.put(f"/lab/orders/{order['id']}/comments", {"comments": comments})

    def publish_report(self, order):
        return self.post(f"/lab/orders/{order['id']}/publish")

    def start_amendment(self, order, reason="Transcription error"):
        return self.post(f"/lab/orders/{order['id']}/amendment", {"reason": reason})

    def discard_amendment(self, order):
        return self.delete(f"/lab/orders/{order['id']}/amendment")
