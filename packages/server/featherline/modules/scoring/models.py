from sqlalchemy.orm import Mapped, mapped_column

from featherline.rules.scoring import ScoringFormat


class ScoringColumns:
    game_target: Mapped[int] = mapped_column(default=ScoringFormat.game_target)
    point_cap: Mapped[int] = mapped_column(default=ScoringFormat.point_cap)
    best_of: Mapped[int] = mapped_column(default=ScoringFormat.best_of)

    @property
    def scoring(self) -> ScoringFormat:
        return ScoringFormat(self.game_target, self.point_cap, self.best_of)

    @scoring.setter
    def scoring(self, scoring: ScoringFormat) -> None:
        self.game_target, self.point_cap, self.best_of = scoring.game_target, scoring.point_cap, scoring.best_of
