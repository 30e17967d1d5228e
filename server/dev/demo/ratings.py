def load_demo_ratings() -> None:
    pass
