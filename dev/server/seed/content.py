"""The fixed content of the development database."""

from typing import Any, NamedTuple
from uuid import NAMESPACE_DNS, UUID, uuid5

from dev.server.town import Junction


def create_seed_id(*parts: object) -> UUID:
    """Return the same ID for the same `parts`, so that a later run finds its earlier records."""
    return uuid5(NAMESPACE_DNS, ".".join(map(str, ("daymark", *parts))))


class Person(NamedTuple):
    name: str

    @property
    def id(self) -> UUID:
        return create_seed_id("user", self.name)

    @property
    def email(self) -> str:
        return f"{self.name.lower().replace(' ', '.')}@example.com"


class TownSite(NamedTuple):
    name: str
    address: str
    junction: Junction
    template_name: str
    contact_name: str | None = None
    access_notes: str | None = None

    @property
    def id(self) -> UUID:
        return create_seed_id("site", self.name)


ADMIN = Person("Sam Reid")
UNASSIGNED_EMPLOYEE = Person("Noah Klein")
# The developer signs in as this employee, so the simulation leaves her visits alone.
FIRST_EMPLOYEE = Person("Maya Okafor")
UNREACHABLE_EMPLOYEE = Person("Luis Ortega")
PAUSED_EMPLOYEE = Person("Ines Duarte")
TEAM = (
    FIRST_EMPLOYEE,
    Person("Jonas Berg"),
    Person("Priya Nair"),
    Person("Hana Sato"),
    Person("Omar Haddad"),
    Person("Elena Rossi"),
    Person("Tom Walsh"),
    Person("Kofi Mensah"),
    UNREACHABLE_EMPLOYEE,
    PAUSED_EMPLOYEE,
)

STORE_CHECK, SAFETY_CHECK, SERVICE_CALL = "Store check", "Safety inspection", "Equipment service"

OFFICE_JUNCTION = (0, 0)
SITES = (
    TownSite("Riverside Pharmacy", "48 Mill Lane", (-4, -1), STORE_CHECK, "Dana Whitfield",
             "Use the side entrance."),
    TownSite("Northgate Market", "12 Station Road", (-1, 7), STORE_CHECK, "Paul Ngata"),
    TownSite("Corner Grocer", "3 Orchard Street", (-6, 3), STORE_CHECK, "Amira Said"),
    TownSite("Bridge Street Foods", "21 Bridge Street", (3, 1), STORE_CHECK, "Leo Marchetti"),
    TownSite("Westfield Bakery", "66 Westfield Road", (-9, 1), STORE_CHECK, "Grace Lindqvist"),
    TownSite("Mill Lane Café", "9 Mill Lane", (-4, 5), STORE_CHECK),
    TownSite("Castle Hardware", "15 Castle Street", (5, 5), STORE_CHECK, "Martin Doyle"),
    TownSite("Southbank Deli", "30 Ferry Road", (-2, -5), STORE_CHECK),
    TownSite("Greenway Garden Centre", "2 Nursery Way", (9, 6), STORE_CHECK, "Fiona Clarke"),
    TownSite("College Bookshop", "5 College Green", (2, 4), STORE_CHECK),
    TownSite("Hilltop Convenience", "81 Beacon Hill", (-8, 7), STORE_CHECK, "Ravi Menon"),
    TownSite("Market Square Butchers", "4 Market Square", (-2, 2), STORE_CHECK),
    TownSite("Tannery Wines", "18 Tannery Row", (6, -6), STORE_CHECK, "Claire Dubois"),
    TownSite("Elm Park Depot", "90 Foundry Way", (8, -4), SAFETY_CHECK, "Victor Hale",
             "Sign in at the gatehouse. A high-visibility vest is required."),
    TownSite("Quay Fuel", "1 Quay Parade", (3, -4), SAFETY_CHECK, "Nina Kowalski"),
    TownSite("Foundry Storage", "112 Foundry Way", (10, -7), SAFETY_CHECK),
    TownSite("Meadow Leisure Centre", "40 Meadow Lane", (-7, -6), SAFETY_CHECK, "Owen Price"),
    TownSite("Harbour Clinic", "7 Quay Parade", (1, -7), SERVICE_CALL, "Dr Aisha Rahman",
             "Park behind the building and ask at reception."),
    TownSite("Oak Road Dental", "27 Oak Road", (8, 2), SERVICE_CALL, "Helen Brandt"),
    TownSite("Station Hotel", "1 Station Road", (3, 8), SERVICE_CALL, "Marco Silva"),
)  # fmt: skip

VISIT_NOTES = (
    "Ask for the duty manager.",
    "Bring the new price labels.",
    "Check what was reported last time.",
    "They asked for a call ten minutes before you arrive.",
)

# The first template becomes the organization's default.
TEMPLATE_ITEMS: dict[str, list[dict[str, Any]]] = {
    STORE_CHECK: [
        {"label": "Is the display stocked?", "type": "bool", "required": True,
         "expectedAnswer": True},
        {"label": "Fridge temperature", "type": "number", "required": True, "unit": "°C",
         "min": 2, "max": 8},
        {"label": "Are price labels correct?", "type": "bool", "required": True,
         "expectedAnswer": True},
        {"label": "Photo of the shelf", "type": "photo", "required": True,
         "helpText": "Include the whole display."},
        {"label": "Shelf position", "type": "choice", "options": ["Eye level", "Top", "Bottom"]},
        {"label": "Anything else to report?", "type": "text"},
    ],
    SAFETY_CHECK: [
        {"label": "Are the fire exits clear?", "type": "bool", "required": True,
         "expectedAnswer": True},
        {"label": "Extinguisher pressure", "type": "number", "required": True, "unit": "bar",
         "min": 12, "max": 16},
        {"label": "First aid kit", "type": "choice", "required": True,
         "options": ["Complete", "Needs restocking", "Missing"], "expectedAnswer": "Complete"},
        {"label": "Photo of the storage area", "type": "photo"},
        {"label": "Hazards found", "type": "text"},
        {"label": "Site manager's signature", "type": "signature", "required": True},
    ],
    SERVICE_CALL: [
        {"label": "Was the filter replaced?", "type": "bool", "required": True},
        {"label": "Water pressure", "type": "number", "required": True, "unit": "bar",
         "min": 2, "max": 5},
        {"label": "Summary for the customer", "type": "text", "required": True},
        {"label": "Photo of the supplies", "type": "photo"},
        {"label": "Customer's signature", "type": "signature"},
    ],
}  # fmt: skip

TEXT_ANSWERS = (
    "All in order. Nothing to follow up.",
    "Spoke to the manager about next month's delivery.",
    "Tidied the storage area and left spare supplies.",
)
SIGNATURE_PATH = (
    "M90 170 L120 80 L135 66 L142 92 L128 168 L160 118 L180 112 L184 156 L210 122 L228 120 "
    "L232 156 L270 128 L300 70 L312 84 L296 160 L330 126 L352 150 L384 124 L410 148 L500 116"
)

OFFICE_WORK = (
    ("Weekly report", "Visit summary and open follow-ups."),
    ("Team meeting", None),
    ("Customer calls", "Confirmed next week's appointments."),
    ("Restock the van", None),
    ("Expenses and mileage", None),
)

# Title, and the due date in days from today.
PENDING_TASKS = (("Send mileage claim", -1), ("Order shelf labels", 4), ("Book van service", None))
# Title, and how many days ago it was completed.
COMPLETED_TASKS = (
    ("Collect samples from depot", 0),
    ("Call Harbour Clinic", 0),
    ("Renew parking permit", 1),
    ("Read the new safety guide", 4),
)
