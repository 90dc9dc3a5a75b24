"""Reads the API's error and list responses."""


def get_error(response):
    return response.status_code, response.json().get("errorCode")


def get_field_error(response):
    [field_error] = response.json()["fieldErrors"]
    return field_error["field"], field_error["code"]


def list_item_ids(response):
    return [item["id"] for item in response.json()["items"]]
