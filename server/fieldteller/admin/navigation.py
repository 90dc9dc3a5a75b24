"""The sidebar's links, by group heading. `icon` names a file in templates/icons."""

from typing import NamedTuple


class Link(NamedTuple):
    label: str
    path: str
    icon: str

    def is_current(self, request_path: str) -> bool:
        return request_path == self.path or request_path.startswith(f"{self.path}/")


NAVIGATION = {
    "Daily work": [
        Link("Overview", "/admin/", "home"),
        Link("Transactions", "/admin/transactions", "swap-horizontal"),
        Link("Cash", "/admin/cash", "cash"),
        Link("Customers", "/admin/customers", "people"),
    ],
    "Team": [
        Link("Agents", "/admin/agents", "id-card"),
        Link("Branches", "/admin/branches", "business"),
        Link("Administrators", "/admin/administrators", "shield-checkmark"),
    ],
    "Bank": [
        Link("Import", "/admin/import", "cloud-upload"),
        Link("Exports", "/admin/exports", "download-outline"),
        Link("Audit log", "/admin/audit", "document-text"),
        Link("Settings", "/admin/settings", "settings"),
    ],
}
