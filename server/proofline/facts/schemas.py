from proofline.core.schemas import ApiModel, Id, LineText, OptionalName, PartialDate
from proofline.models.facts import FactSource, JobKind


class FactItem(ApiModel):
    id: Id
    text: LineText
    source: FactSource = FactSource.MANUAL
    confirmed: bool
    is_on_resume: bool = True


class ProfileCard(ApiModel):
    full_name: OptionalName = ""
    email: OptionalName = ""
    phone: OptionalName = ""
    city: OptionalName = ""
    links: list[OptionalName] = []
    confirmed: bool


class EntryCard(ApiModel):
    id: Id
    location: OptionalName = ""
    start_date: PartialDate | None = None
    end_date: PartialDate | None = None
    sort_index: int = 0
    confirmed: bool
    facts: list[FactItem]


class JobCard(EntryCard):
    kind: JobKind = JobKind.EXPERIENCE
    employer: OptionalName
    title: OptionalName


class EducationCard(EntryCard):
    school: OptionalName
    degree: OptionalName


class FactBaseResponse(ApiModel):
    profile: ProfileCard
    jobs: list[JobCard]
    education: list[EducationCard]
    additional: list[FactItem]
    other_lines: list[FactItem]


class FactBaseUpdate(ApiModel):
    """Each card that is present is created or replaced whole. The app generates new ids."""

    profile: ProfileCard | None = None
    jobs: list[JobCard] = []
    education: list[EducationCard] = []
    additional: list[FactItem] | None = None
    other_lines: list[FactItem] | None = None
