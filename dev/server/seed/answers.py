from random import Random

from daymark.checklists.models import ChecklistItem
from daymark.visits.steps.models import Answer
from dev.server.seed.catalog import list_photo_ids
from dev.server.seed.content import SIGNATURE_PATH, TEXT_ANSWERS
from dev.server.seed.shifts import Outcome, Stop

UNEXPECTED_EXCESS = 3


def create_answer(item: ChecklistItem, stop: Stop, random: Random) -> Answer:
    answer = Answer(item_id=item["id"], is_unexpected=False)
    match item["type"]:
        case "bool":
            answer["value"] = True
        case "choice":
            answer["value"] = item["expected_answer"] or random.choice(item["options"])
        case "text":
            answer["value"] = random.choice(TEXT_ANSWERS)
        case "signature":
            answer["value"] = SIGNATURE_PATH
        case "photo":
            answer["photo_keys"] = [str(photo_id) for photo_id in list_photo_ids(stop.person)]
        case "number" if stop.outcome is Outcome.UNEXPECTED_ANSWER:
            answer["value"] = (item["max"] or 0) + UNEXPECTED_EXCESS
            answer["note"] = "Told the manager, who has called an engineer."
            answer["is_unexpected"] = True
        case "number":
            answer["value"] = round(random.uniform(item["min"] or 0, item["max"] or 0), 1)
    return answer


def create_answers(items: list[ChecklistItem], stop: Stop) -> list[Answer]:
    random = Random(stop.id.int)
    return [create_answer(item, stop, random) for item in items]
