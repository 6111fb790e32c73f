from collections import Counter


def get_error(response):
    return response.status_code, response.json()["code"]


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def select_fields(rows, *field_names):
    return [tuple(row[name] for name in field_names) for row in rows]
