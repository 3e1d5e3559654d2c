from tests.support.access import SIGNED_IN, AccessRule

RULES = [AccessRule("POST /route", SIGNED_IN)]
