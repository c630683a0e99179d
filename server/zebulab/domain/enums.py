from enum import StrEnum, auto


class Role(StrEnum):
    CLIENT = auto()
    VET = auto()
    LAB = auto()


class Species(StrEnum):
    CATTLE = auto()
    PIG = auto()
    SHEEP = auto()
    GOAT = auto()
    POULTRY = auto()
    HORSE = auto()
    DOG = auto()
    CAT = auto()


class VetLinkStatus(StrEnum):
    INVITED = auto()
    ACTIVE = auto()
    REVOKED = auto()


class OrderStatus(StrEnum):
    AWAITING_APPROVAL = auto()
    REJECTED = auto()
    PENDING = auto()
    IN_PROGRESS = auto()
    DELIVERED = auto()
    CANCELLED = auto()


class OrderEventType(StrEnum):
    CREATED = auto()
    APPROVED = auto()
    REJECTED = auto()
    CANCELLED = auto()
    STARTED = auto()
    PUBLISHED = auto()
    AMENDMENT_STARTED = auto()
    AMENDMENT_DISCARDED = auto()
    SAMPLES_RECEIVED = auto()
    RECEIPT_UNDONE = auto()
    SAMPLE_CORRECTED = auto()
    RESULTS_ENTERED = auto()
    SAMPLES_FINALISED = auto()
    SAMPLE_NOT_TESTED = auto()
    SAMPLE_REOPENED = auto()


class SampleStatus(StrEnum):
    EXPECTED = auto()
    RECEIVED = auto()
    PROCESSING = auto()
    FINAL = auto()
    NOT_TESTED = auto()


class ResultType(StrEnum):
    NUMERIC = auto()
    CHOICE = auto()
    TEXT = auto()


class Flag(StrEnum):
    NORMAL = auto()
    LOW = auto()
    HIGH = auto()
    POSITIVE = auto()
    NEGATIVE = auto()
    INCONCLUSIVE = auto()


class ReportStatus(StrEnum):
    DRAFT = auto()
    PUBLISHED = auto()


class NotificationType(StrEnum):
    APPROVAL_NEEDED = auto()
    SAMPLES_RECEIVED = auto()
    REPORT_AVAILABLE_CLIENT = auto()
    REPORT_AVAILABLE_VET = auto()
