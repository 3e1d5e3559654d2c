import csv
import io

from daymark.users.models import User

EXAMPLE_HEADERS = [
    *("ID", "Name", "Street", "Postcode", "City", "Latitude", "Longitude", "Radius"),
    *("Contact", "Phone", "Access notes", "Person", "Weekday", "Time", "Duration"),
]


def create_example_file(person: User) -> bytes:
    """Return a CSV file that imports as it is, with visits assigned to `person`."""
    pharmacy = [
        "S-001",
        "Riverside Pharmacy",
        "48 Mill Lane",
        "BS1 4DJ",
        "Bristol",
        51.4499,
        -2.5987,
    ]
    clinic = ["S-002", "Harbour Clinic", "7 Quay Parade", "BS1 5TX", "Bristol", 51.4486, -2.6042]
    depot = ["S-003", "Elm Park Depot", "90 Foundry Way", "BS2 0QT", "Bristol", 51.4512, -2.5731]
    contact = ["Dana Whitfield", "0117 496 0123", "Use the side entrance"]
    output = io.StringIO()
    csv.writer(output).writerows(
        [
            EXAMPLE_HEADERS,
            [*pharmacy, 150, *contact, person.email, "Mon, Thu", "09:00", 30],
            [*clinic, 150, "", "", "", person.email, "Tuesday", "13:30", 45],
            [*depot, 400, *[""] * 7],
        ]
    )
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")
