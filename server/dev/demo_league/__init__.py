from dev.demo_league.league import create_demo_league

__all__ = ["create_demo_league"]
