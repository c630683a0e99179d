"""Joins a report to one of its published revisions."""

from sqlalchemy import and_, bindparam

from zebulab.models.reports import Report, ReportRevision

IS_LATEST_REVISION = and_(
    ReportRevision.report_id == Report.id, ReportRevision.number == Report.revision_number
)
IS_REQUESTED_REVISION = and_(
    ReportRevision.report_id == Report.id, ReportRevision.number == bindparam("revision_number")
)
