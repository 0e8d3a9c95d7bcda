def fetch_report(api, report_id, from_date=None, to_date=None, **params):
    dates = {"from": from_date, "to": to_date}
    return api.fetch(
        f"/reports/{report_id}", **{name: day for name, day in dates.items() if day}, **params
    )


def fetch_table(api, report_id, *dates, **params):
    """Return the rows as tuples, in the order of the columns."""
    report = fetch_report(api, report_id, *dates, **params)
    return [tuple(row[column["key"]] for column in report["columns"]) for row in report["rows"]]
