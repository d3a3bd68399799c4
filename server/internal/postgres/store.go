// Package postgres stores events and straits in PostgreSQL.
package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"groundtrack/server/internal/event"
	"groundtrack/server/migrations"
)

// Store is a connection pool with the server's queries.
type Store struct {
	pool *pgxpool.Pool
}

// Open creates a Store for databaseURL. Connections are made on first use.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	pool, err := pgxpool.New(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("open database: %w", err)
	}
	return &Store{pool: pool}, nil
}

// Close closes all connections.
func (s *Store) Close() {
	s.pool.Close()
}

// Migrate applies the pending schema migrations.
func (s *Store) Migrate() error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(s.pool), &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("connect for migration: %w", err)
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// PublishEvents inserts or replaces events in one transaction.
func (s *Store) PublishEvents(ctx context.Context, events []event.Event) error {
	batch := &pgx.Batch{}
	for _, e := range events {
		batch.Queue(`INSERT INTO events (id, body) VALUES ($1, $2) ON CONFLICT (id) DO UPDATE SET body = $2`, e.ID, e)
	}
	return s.pool.SendBatch(ctx, batch).Close()
}

// LoadEvents returns all events.
func (s *Store) LoadEvents(ctx context.Context) ([]event.Event, error) {
	rows, err := s.pool.Query(ctx, `SELECT body FROM events`)
	if err != nil {
		return nil, fmt.Errorf("load events: %w", err)
	}
	return pgx.CollectRows(rows, pgx.RowTo[event.Event])
}
