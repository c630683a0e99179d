"""The status and access rules of an order, independent of the server's code.

An action returns whether it is allowed, and changes the model only if it is.
"""

from dataclasses import dataclass, field


@dataclass
class SampleModel:
    is_received: bool = False
    value: str | None = None
    finished_status: str | None = None

    @property
    def status(self):
        if self.finished_status:
            return self.finished_status
        if not self.is_received:
            return "expected"
        return "processing" if self.value else "received"


@dataclass
class OrderModel:
    creator: str
    status: str
    samples: list[SampleModel]
    shared_vets: set[str] = field(default_factory=set)
    # The values of each published revision, by sample index. None is a sample that was not tested.
    revisions: list[list[str | None]] = field(default_factory=list)
    is_amending: bool = False

    @property
    def is_editable(self):
        return self.status == "in_progress" or self.is_amending

    @property
    def final_values(self):
        return [sample.value if sample.status == "final" else None for sample in self.samples]

    @property
    def provisional_values(self):
        is_provisional = self.status == "in_progress" and len(self.samples) > 1
        return self.final_values if is_provisional else [None] * len(self.samples)

    def has_result_access(self, reader, links):
        """`links` maps each linked veterinarian to their auto-share setting."""
        if reader not in links:
            return reader == "owner"
        return reader in self.shared_vets or (links[reader] and not self.revisions)

    def approve_order(self, actor, *, share_results):
        if actor != "owner" or self.status != "awaiting_approval":
            return False
        self.status = "pending"
        if share_results:
            self.shared_vets.add(self.creator)
        return True

    def reject_order(self, actor):
        if actor != "owner" or self.status != "awaiting_approval":
            return False
        self.status = "rejected"
        return True

    def cancel_order(self, actor, links):
        is_authorised = actor == "owner" or (actor == self.creator and actor in links)
        if not is_authorised or self.status not in ("awaiting_approval", "pending"):
            return False
        self.status = "cancelled"
        return True

    def unlink_vet(self, vet):
        self.shared_vets.discard(vet)
        if self.creator == vet and self.status == "awaiting_approval":
            self.status = "cancelled"

    def set_share(self, actor, vet, links, *, is_shared):
        if actor != "owner" or self.status not in ("pending", "in_progress", "delivered"):
            return False
        if is_shared and vet not in links:
            return False
        self.shared_vets = self.shared_vets | {vet} if is_shared else self.shared_vets - {vet}
        return True

    def receive_sample(self, sample):
        if sample.is_received:
            return True
        if self.status == "pending":
            self.status = "in_progress"
        if not self.is_editable:
            return False
        sample.is_received, sample.finished_status = True, None
        return True

    def undo_receipt(self, sample):
        if not sample.is_received:
            return True
        is_only_receipt = sum(item.is_received for item in self.samples) == 1
        if not self.is_editable or sample.status != "received":
            return False
        if is_only_receipt and self.is_amending:
            return False
        sample.is_received = False
        if is_only_receipt:
            self.status = "pending"
            for item in self.samples:
                item.finished_status = None
        return True

    def enter_result(self, sample, value):
        if not self.is_editable or sample.status not in ("received", "processing"):
            return False
        sample.value = value
        return True

    def finalise_sample(self, sample):
        if not self.is_editable or sample.status != "processing":
            return False
        sample.finished_status = "final"
        return True

    def close_sample(self, sample):
        if not self.is_editable or sample.finished_status:
            return False
        sample.finished_status = "not_tested"
        return True

    def reopen_sample(self, sample):
        if not self.is_editable or not sample.finished_status:
            return False
        sample.finished_status = None
        return True

    def publish_report(self, links):
        if not self.is_editable or not all(sample.finished_status for sample in self.samples):
            return False
        if self.revisions and self.revisions[-1] == self.final_values:
            return False
        if not self.revisions:
            self.shared_vets |= {vet for vet, auto_share in links.items() if auto_share}
        self.revisions.append(self.final_values)
        self.status, self.is_amending = "delivered", False
        return True

    def start_amendment(self):
        if self.status != "delivered" or self.is_amending:
            return False
        self.is_amending = True
        return True
