from talking_points.generator import TalkingPointsGenerator

FIXED_BULLETS = [
    "Ask what an ideal new client looks like.",
    "Ask how business has been this year.",
    "Ask who they would like to meet.",
]


class FixedGenerator(TalkingPointsGenerator):
    def generate_bullets(self, partners):
        return [FIXED_BULLETS for _ in partners]
