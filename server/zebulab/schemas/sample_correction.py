from zebulab.domain.enums import Species
from zebulab.schemas.common import ReasonRequest
from zebulab.schemas.order_submission import AnimalRef


class SampleCorrection(ReasonRequest):
    species: Species
    animal_ref: AnimalRef
