"""Model replies, and a model whose timing the test controls."""

import asyncio
import json

EXTRAS = {
    "car": {"canDrive": "yes", "askGarage": ["¿Basta con tensarla?"]},
    "home": {},
    "plants": {"waterEveryDays": 9},
    "pets": {"visit": "watch"},
    "sell": {"askPrice": 210, "listingText": "Sofá gris de 3 plazas"},
    "cook": {"recipes": [{"name": "Tortilla", "steps": ["Bate los huevos."], "minutes": 20}]},
}


def create_answer(topic="car", **overrides):
    return {
        "likely": {"title": "Correa floja", "explanation": "Patina en frío."},
        "alternatives": ["Tensor gastado"],
        "severity": "low",
        "safetyFlag": False,
        "diySteps": ["Mira si tiene grietas."],
        "callPro": {"who": "Taller", "when": "Esta semana."},
        "priceRangeEUR": {"min": 60, "max": 140, "note": "Con mano de obra."},
        "extras": EXTRAS[topic],
        **overrides,
    }


def create_reply(topic="car", hazard=None, **overrides):
    return json.dumps({"hazard": hazard, "answer": create_answer(topic, **overrides)})


class ControlledModel:
    """Holds every call until `release`, then returns or raises `reply`."""

    def __init__(self):
        self.requests = []
        self.reply = None
        self._released = asyncio.Event()

    def release(self):
        self._released.set()

    def hold(self):
        self._released.clear()

    async def complete(self, request):
        self.requests.append(request)
        await self._released.wait()
        if isinstance(self.reply, Exception):
            raise self.reply
        return create_reply(request.topic) if self.reply is None else self.reply
