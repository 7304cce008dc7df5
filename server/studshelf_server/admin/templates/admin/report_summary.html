{{ ui.count(report.entry_count, "set" if report.kind == "set_details" else "box code") }} imported ·
{{ report.imported_at|time }} · {{ report.uploaded_by or "during a build" }}
